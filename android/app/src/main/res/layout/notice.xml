<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layoutDirection="rtl"
    android:padding="16dp">

    <TextView
        android:id="@+id/notice_message"
        style="@style/OverlayText"
        android:layout_gravity="center"
        android:background="@drawable/overlay_card"
        android:paddingHorizontal="20dp"
        android:paddingVertical="12dp" />
</FrameLayout>
