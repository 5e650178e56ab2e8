<!-- Written by `npm run assets` from src/utils/logo.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M33 47C36 63 45 72 61 75"
        android:strokeAlpha="0.45"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
    <path
        android:pathData="M40 33C44 53 55 64 75 68"
        android:strokeAlpha="1"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
    <path
        android:pathData="M57 33C60 43 65 48 75 51"
        android:strokeAlpha="0.45"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M45.5 56.5a6 6 0 1 0 12 0a6 6 0 1 0 -12 0" />
</vector>
