<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Notifee requests this. Without it the system refuses every network connection. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
