<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group
        android:pivotX="50"
        android:pivotY="50"
        android:scaleX="0.45"
        android:scaleY="0.45">
        <path
            android:fillColor="#9BCDFF"
            android:pathData="M50 51c13.3 0 24 10.7 24 24v20c0 1.7-1.3 3-3 3h-10c-1.7 0-3-1.3-3-3v-20c0-4.4-3.6-8-8-8c-4.4 0-8 3.6-8 8v20c0 1.7-1.3 3-3 3h-10c-1.7 0-3-1.3-3-3v-20c0-13.3 10.7-24 24-24z" />
        <path
            android:fillColor="#2BB5A6"
            android:pathData="M50 32c9 0 16.4-6.6 17.8-15.3c0.2-1.5 1.4-2.7 3-2.7h10c1.8 0 3.2 1.5 3 3.3c-1.6 17.2-16.1 30.7-33.8 30.7c-17.7 0-32.2-13.5-33.8-30.7c-0.2-1.8 1.2-3.3 3-3.3h10c1.6 0 2.8 1.2 3 2.7c1.4 8.7 8.8 15.3 17.8 15.3z" />
        <path
            android:fillColor="#F6B940"
            android:pathData="M37 15a13 13 0 1 0 26 0a13 13 0 1 0 -26 0z" />
    </group>
</vector>
