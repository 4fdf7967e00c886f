<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/primary_dark" />
    <item
        android:width="136dp"
        android:height="136dp"
        android:drawable="@drawable/ic_mark"
        android:gravity="center" />
</layer-list>
