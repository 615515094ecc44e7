<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group
        android:pivotX="512"
        android:pivotY="512"
        android:scaleX="0.667"
        android:scaleY="0.667">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M512 514.8c90.4 0 163.2 72.8 163.2 163.2v136c0 11.6-8.8 20.4-20.4 20.4h-68c-11.6 0-20.4-8.8-20.4-20.4v-136c0-29.9-24.5-54.4-54.4-54.4c-29.9 0-54.4 24.5-54.4 54.4v136c0 11.6-8.8 20.4-20.4 20.4h-68c-11.6 0-20.4-8.8-20.4-20.4v-136c0-90.4 72.8-163.2 163.2-163.2z" />
        <path
            android:fillColor="#86ECDF"
            android:pathData="M512 385.6c61.2 0 111.5-44.9 121-104c1.4-10.2 9.6-18.4 20.4-18.4h68c12.3 0 21.8 10.2 20.4 22.4c-10.8 117-109.4 208.8-229.8 208.8c-120.4 0-219-91.8-229.8-208.8c-1.4-12.2 8.1-22.4 20.4-22.4h68c10.8 0 19 8.2 20.4 18.4c9.5 59.1 59.8 104 121 104z" />
        <path
            android:fillColor="#F6B940"
            android:pathData="M423.6 270a88.4 88.4 0 1 0 176.8 0a88.4 88.4 0 1 0 -176.8 0z" />
    </group>
</vector>
