<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layoutDirection="rtl"
    android:padding="16dp">

    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_gravity="center"
        android:background="@drawable/overlay_card"
        android:gravity="center"
        android:orientation="vertical"
        android:padding="24dp">

        <TextView
            android:id="@+id/shema_verse"
            style="@style/OverlayText"
            android:lineSpacingMultiplier="1.2"
            android:textSize="26sp" />

        <TextView
            android:id="@+id/shema_caption"
            style="@style/OverlayText"
            android:layout_marginTop="8dp"
            android:textColor="@color/wall_text_secondary"
            android:textSize="14sp" />
    </LinearLayout>
</FrameLayout>
