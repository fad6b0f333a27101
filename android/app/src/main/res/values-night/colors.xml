<?xml version="1.0" encoding="utf-8"?>
<!-- Mirrors darkColors in src/theme/colors.ts. -->
<resources>
    <color name="canvas">#101010</color>
    <color name="link">#60a5fa</color>
</resources>
