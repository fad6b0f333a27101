<?xml version="1.0" encoding="utf-8"?>
<!-- The brand mark's needle, inside the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:rotation="45" android:translateX="72" android:translateY="72">
        <path
            android:fillColor="#FFFFFFFF"
            android:fillType="evenOdd"
            android:pathData="M0,-36 L15,0 L0,36 L-15,0 Z M-5.5,0 a5.5,5.5 0 1,0 11,0 a5.5,5.5 0 1,0 -11,0 Z" />
    </group>
</vector>
