<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="270"
        android:endColor="#0A4FB0"
        android:startColor="#1786DC" />
</shape>
