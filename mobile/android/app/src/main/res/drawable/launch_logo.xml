<?xml version="1.0" encoding="utf-8"?>
<!-- The logo, inside the 192 dp circle that the splash screen of Android 12 keeps. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="180"
    android:viewportHeight="180">
    <group android:translateX="40" android:translateY="40">
        <path
            android:pathData="M24,63 L32,35 L50,55 L68,35 L76,63"
            android:strokeColor="@color/primary"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="10" />
        <path
            android:fillColor="@color/primary"
            android:pathData="M42.5,26 a7.5,7.5 0 1,0 15,0 a7.5,7.5 0 1,0 -15,0 Z" />
        <path
            android:pathData="M18,78 H82"
            android:strokeColor="@color/logo_mat"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
    </group>
</vector>
