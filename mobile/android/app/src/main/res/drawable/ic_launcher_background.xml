<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:endColor="#3D14B0" android:startColor="#6D35F2" />
</shape>
