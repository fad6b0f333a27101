<?xml version="1.0" encoding="utf-8"?>
<!-- The brand mark's needle. Android uses only the alpha channel of a notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:rotation="45" android:translateX="30" android:translateY="30">
        <path
            android:fillColor="#FFFFFFFF"
            android:fillType="evenOdd"
            android:pathData="M0,-36 L15,0 L0,36 L-15,0 Z M-5.5,0 a5.5,5.5 0 1,0 11,0 a5.5,5.5 0 1,0 -11,0 Z" />
    </group>
</vector>
