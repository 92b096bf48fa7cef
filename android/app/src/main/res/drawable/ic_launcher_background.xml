<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="225" android:startColor="#2A69B5" android:endColor="#123563" />
</shape>
