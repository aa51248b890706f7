<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="72"
  android:viewportHeight="72">
  <path android:fillColor="#FFFFFFFF" android:pathData="M12,10h48a6,6 0,0 1,0 12h-48a6,6 0,0 1,0 -12z"/>
  <path android:fillColor="#FFFFFFFF" android:pathData="M12,30h30a6,6 0,0 1,0 12h-30a6,6 0,0 1,0 -12z"/>
  <path android:fillColor="#FFFFFFFF" android:pathData="M12,50h12a6,6 0,0 1,0 12h-12a6,6 0,0 1,0 -12z"/>
</vector>
