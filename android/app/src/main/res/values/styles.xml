<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.EdgeToEdge">
        <!-- The launch screen. From Android 12 the system draws the launcher icon on it. -->
        <item name="android:windowBackground">@color/canvas</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Tints the caret, selection handles, and date and time dialogs. -->
        <item name="colorAccent">@color/link</item>
    </style>
</resources>
