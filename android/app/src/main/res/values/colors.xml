<?xml version="1.0" encoding="utf-8"?>
<!-- Mirrors lightColors in src/theme/colors.ts. -->
<resources>
    <color name="canvas">#f9fafb</color>
    <color name="link">#215ee6</color>
    <color name="launcher_background">#0f172a</color>
</resources>
