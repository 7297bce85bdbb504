<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/primary</item>
        <!-- The text cursor, selection handles and dialog buttons. -->
        <item name="colorAccent">@color/primary</item>
        <item name="colorControlNormal">@color/on_surface_variant</item>
        <!-- Dialogs and dropdown popups. -->
        <item name="colorBackgroundFloating">@color/surface</item>
        <item name="android:colorBackgroundFloating">@color/surface</item>
        <item name="android:colorBackground">@color/background</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowLightStatusBar">@bool/is_light_scheme</item>
        <item name="android:windowLightNavigationBar" tools:targetApi="27">@bool/is_light_scheme</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
    </style>

    <!-- Shown until MainActivity.onCreate. From Android 12 the system draws the icon itself. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:navigationBarColor">@color/background</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
    </style>
</resources>
