<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Seyag.Splash" parent="Theme.Seyag">
        <item name="android:windowSplashScreenBackground">@color/primary_dark</item>
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
    </style>
</resources>
