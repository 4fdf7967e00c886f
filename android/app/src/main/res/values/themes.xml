<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="Theme.Seyag" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/primary</item>
        <item name="colorAccent">@color/primary</item>
        <item name="android:windowBackground">@color/app_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_mode</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- React draws the text fields, and AppCompat's default drawable can crash TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Seyag.Splash" parent="Theme.Seyag">
        <item name="android:windowBackground">@drawable/splash_background</item>
        <item name="android:statusBarColor">@color/primary_dark</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>

    <style name="Theme.Seyag.Wall" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/primary</item>
        <item name="android:windowBackground">@color/wall_background</item>
        <item name="android:statusBarColor">@color/wall_background</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
        <item name="android:windowAnimationStyle">@null</item>
    </style>

    <!-- Overlays have no Activity, so they use the platform's widgets instead of AppCompat's. -->
    <style name="Theme.Seyag.Overlay" parent="android:Theme.Material.NoActionBar" />
</resources>
