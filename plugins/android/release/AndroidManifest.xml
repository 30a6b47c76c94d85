<?xml version="1.0" encoding="utf-8"?>
<!-- Gradle merges this file into release builds only, so development builds still reach Metro. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

  <!-- Requested by the Expo template, expo-file-system, OpenIAP and Play Billing. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />

  <!-- Requested by the Expo template for React Native's development overlays. -->
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />

  <!-- RECORD_AUDIO implies a required microphone, but a note can be picked without one. -->
  <uses-feature android:name="android.hardware.microphone" android:required="false" />

  <application>
    <!-- Play Billing's telemetry. Without a registered backend, datatransport drops each event
         before it stores it or schedules an upload job, which would need ACCESS_NETWORK_STATE. -->
    <service
        android:name="com.google.android.datatransport.runtime.backends.TransportBackendDiscovery"
        tools:node="remove" />
    <service
        android:name="com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService"
        tools:node="remove" />
    <receiver
        android:name="com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver"
        tools:node="remove" />
  </application>
</manifest>
