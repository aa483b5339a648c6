import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';

import { App } from '@/App';
import type { AppEnvironment } from '@/hooks/session/useAppStartup';

import { installPhoneMeasureLayout } from './installPhoneMeasureLayout';

/** Runs the app in a phone-width column at the centre of the browser window. */
export function registerPreview(environment: AppEnvironment): void {
  installPhoneMeasureLayout();
  registerRootComponent(() => (
    <View style={styles.window}>
      <View style={styles.column}>
        <App {...environment} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: '#3A3A44' },
  column: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});
