<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- For Metro only. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
