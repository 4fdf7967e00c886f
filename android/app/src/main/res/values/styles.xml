<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="OverlayText" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:gravity">center</item>
        <item name="android:maxWidth">400dp</item>
        <item name="android:textColor">@color/wall_text</item>
        <item name="android:textDirection">rtl</item>
        <item name="android:textSize">16sp</item>
    </style>

    <style name="OverlayButton" parent="OverlayText">
        <item name="android:minWidth">220dp</item>
        <item name="android:minHeight">48dp</item>
        <item name="android:paddingStart">20dp</item>
        <item name="android:paddingEnd">20dp</item>
        <item name="android:stateListAnimator">@null</item>
    </style>
</resources>
