<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M38,35v42M34,42h8v28h-8z"
        android:fillColor="#0ecb81"
        android:strokeColor="#0ecb81"
        android:strokeWidth="3"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M70,31v42M66,38h8v28h-8z"
        android:fillColor="#eceef1"
        android:strokeColor="#eceef1"
        android:strokeWidth="3"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
    <path
        android:pathData="M66,54H48.5M54,48.5L48.5,54L54,59.5"
        android:fillColor="#00000000"
        android:strokeColor="#eceef1"
        android:strokeWidth="4"
        android:strokeLineCap="round"
        android:strokeLineJoin="round" />
</vector>
