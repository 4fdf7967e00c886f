<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#111418</color>
</resources>
