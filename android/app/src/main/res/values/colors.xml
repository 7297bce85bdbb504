<resources>
    <!-- The color roles of src/theme/ that native views need. -->
    <color name="background">#FFF9F2</color>
    <color name="surface">#FFFFFF</color>
    <color name="primary">#7A4A2B</color>
    <color name="on_surface_variant">#6B5A4C</color>
    <bool name="is_light_scheme">true</bool>

    <color name="ic_launcher_background">#F8DFC4</color>
</resources>
