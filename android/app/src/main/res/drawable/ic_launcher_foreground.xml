<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#f2f6f5" android:fillType="evenOdd" android:pathData="M52.9 37.5C47 33 39.5 32 32 33.5V57C39.5 55.5 47 56.5 52.9 61ZM36 38.6C41 38 45 38.8 49 40.8V42.8C45 40.8 41 40 36 40.6ZM36 44.1C41 43.5 45 44.3 49 46.3V48.3C45 46.3 41 45.5 36 46.1ZM36 49.6C39.5 49.2 42 49.4 45 50.3V52.3C42 51.4 39.5 51.2 36 51.6Z" />
    <path android:fillColor="#f2f6f5" android:fillType="evenOdd" android:pathData="M55.1 37.5C61 33 68.5 32 76 33.5V57C68.5 55.5 61 56.5 55.1 61Z" />
    <path android:fillColor="#084a45" android:fillType="evenOdd" android:pathData="M63.5 31H69V49L66.25 46.5L63.5 49Z" />
    <path android:fillColor="#f6e3a1" android:fillType="evenOdd" android:pathData="M30 60C39 58 47 59 54 64.5C61 59 69 58 78 60V63C70 61.5 63.5 62 57.5 66L58.5 75H64V78.5H44V75H49.5L50.5 66C44.5 62 38 61.5 30 63Z" />
</vector>
