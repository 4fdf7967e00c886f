<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group
        android:pivotX="24"
        android:pivotY="22.5"
        android:scaleX="1.25"
        android:scaleY="1.25"
        android:translateY="1.5">
        <path
            android:fillColor="@color/mark"
            android:pathData="M11,16l3.5,-5 3.5,5v21h-7zM20.5,13l3.5,-5 3.5,5v24h-7zM30,16l3.5,-5 3.5,5v21h-7zM7,20h34v3H7zM7,29h34v3H7z" />
    </group>
</vector>
