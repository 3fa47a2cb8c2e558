<?xml version="1.0" encoding="utf-8"?>
<!-- mark.svg in white alone, for Android's status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="100" android:viewportHeight="100">
  <path android:fillColor="#FFFFFFFF" android:pathData="M43.5 13h13a3.5 3.5 0 0 1 3.5 3.5V22H40v-5.5a3.5 3.5 0 0 1 3.5-3.5Z"/>
  <path android:fillColor="#FFFFFFFF" android:fillType="evenOdd" android:pathData="M 33 25 h 34 c 4.4 0 7.6 2.3 9.1 6.4 L 81 45.5 c 5 1.6 8 5.6 8 11 V 81 a 5 5 0 0 1 -5 5 h -6 a 5 5 0 0 1 -5 -5 v -4 H 27 v 4 a 5 5 0 0 1 -5 5 h -6 a 5 5 0 0 1 -5 -5 V 56.5 c 0 -5.4 3 -9.4 8 -11 l 4.9 -14.1 C 25.4 27.3 28.6 25 33 25 Z m 0.5 7 c -1.5 0 -2.5 0.7 -3 2.1 L 26.8 45 h 46.4 l -3.7 -10.9 c -0.5 -1.4 -1.5 -2.1 -3 -2.1 Z M 26 55 a 6 6 0 1 0 0 12 6 6 0 0 0 0 -12 Z m 48 0 a 6 6 0 1 0 0 12 6 6 0 0 0 0 -12 Z m -31.5 4 a 2.5 2.5 0 0 0 0 5 h 15 a 2.5 2.5 0 0 0 0 -5 Z"/>
</vector>
