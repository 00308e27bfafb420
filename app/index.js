import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { App } from './App.tsx';
import { name } from './app.json';

AppRegistry.registerComponent(name, () => App);
