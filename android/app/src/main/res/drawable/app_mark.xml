<!-- Written by scripts/appIcon.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="M38.2,34 L81,45.4 L74,50.6 L70.9,59.4 Q70.2,61.4 68.1,60.8 L33.9,51.7 Q31.8,51.1 32.3,49 L35.5,35.6 Q36.1,33.5 38.2,34 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M75.8,53 L79.2,53.9 L77.3,61 L73.3,59.9 Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M47,57.6 L52.6,59.1 L50.2,68 Q49.5,70.5 46.9,70.5 L37.5,70.5 L37.5,73.5 Q37.5,75.5 35.5,75.5 L32,75.5 L32,60 L35.5,60 Q37.5,60 37.5,62 L37.5,65 L45,65 Z" />
</vector>
