<resources>
    <color name="background">#19130E</color>
    <color name="surface">#261E17</color>
    <color name="primary">#F0BC91</color>
    <color name="on_surface_variant">#C4B3A2</color>
    <bool name="is_light_scheme">false</bool>
</resources>
