<?xml version="1.0" encoding="utf-8"?>
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@color/wall_background"
    android:fillViewport="true"
    android:layoutDirection="rtl">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center"
        android:orientation="vertical"
        android:padding="24dp">

        <ImageView
            android:layout_width="64dp"
            android:layout_height="64dp"
            android:importantForAccessibility="no"
            android:src="@drawable/ic_mark" />

        <TextView
            android:id="@+id/cover_title"
            style="@style/OverlayText"
            android:layout_marginTop="12dp"
            android:textSize="24sp" />

        <TextView
            android:id="@+id/cover_message"
            style="@style/OverlayText"
            android:layout_marginTop="16dp"
            android:accessibilityLiveRegion="polite"
            android:background="@drawable/cover_card"
            android:minWidth="220dp"
            android:padding="16dp"
            android:textColor="@color/wall_text_secondary" />

        <Button
            android:id="@+id/cover_home"
            style="@style/OverlayButton"
            android:layout_marginTop="24dp"
            android:background="@drawable/button_filled"
            android:text="@string/cover_home" />

        <Button
            android:id="@+id/cover_open_app"
            style="@style/OverlayButton"
            android:layout_marginTop="12dp"
            android:background="@drawable/button_tonal"
            android:text="@string/cover_open_app" />
    </LinearLayout>
</ScrollView>
