<?xml version="1.0" encoding="utf-8"?>
<!-- The logo in white: the status bar uses the alpha channel only. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="78"
    android:viewportHeight="78">
    <group android:translateX="-11" android:translateY="-11">
        <path
            android:pathData="M24,63 L32,35 L50,55 L68,35 L76,63"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="10" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M42.5,26 a7.5,7.5 0 1,0 15,0 a7.5,7.5 0 1,0 -15,0 Z" />
        <path
            android:pathData="M18,78 H82"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
    </group>
</vector>
