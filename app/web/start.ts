import '@fontsource/inter/latin-400.css';
import '@fontsource/inter/latin-500.css';
import '@fontsource/inter/latin-600.css';
import '@fontsource/inter/latin-700.css';
import './page.css';
import { AppRegistry } from 'react-native';
import { App, type AppProps } from '../App.tsx';
import { name } from '../app.json';
import { i18n } from '../src/i18n/i18n.ts';
import { listenToKeyboard } from './keyboard.ts';

export function startInBrowser(initialProps: AppProps): void {
  // Asks the browser not to evict unsent records when its disk runs low. Plain HTTP has no such call.
  void navigator.storage?.persist();
  // The page's language picks a screen reader's voice, and the simplified shapes of Chinese characters.
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language === 'zh' ? 'zh-Hans' : language;
  });
  listenToKeyboard();
  AppRegistry.registerComponent(name, () => App);
  AppRegistry.runApplication(name, {
    rootTag: document.getElementById('root'),
    initialProps,
  });
}
