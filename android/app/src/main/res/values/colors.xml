<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#007AFF</color>
    <color name="primary_dark">#0051B3</color>
    <color name="app_background">#F3F4F6</color>
    <color name="mark">#FFFFFF</color>

    <!-- The wall and the overlays are dark in both modes. -->
    <color name="wall_background">#0B0F17</color>
    <color name="wall_text">#FFFFFF</color>
    <color name="wall_text_secondary">#B6BECB</color>
    <color name="wall_card">#1AFFFFFF</color>
    <color name="wall_button">#0A66D6</color>
    <color name="wall_ripple">#33FFFFFF</color>
</resources>
