<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <!-- Centres the mark inside the adaptive icon's 66dp safe zone. -->
    <group
        android:translateX="16"
        android:translateY="17">
        <path
            android:fillColor="@color/mark"
            android:pathData="M11,16l3.5,-5 3.5,5v21h-7zM20.5,13l3.5,-5 3.5,5v24h-7zM30,16l3.5,-5 3.5,5v21h-7zM7,20h34v3H7zM7,29h34v3H7z" />
    </group>
</vector>
