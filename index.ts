import './src/features/shell/open-early';
// Named here so that the web build starts with them, instead of fetching one after the other.
import './src/app/_layout';
import './src/app/index';
import 'expo-router/entry';
