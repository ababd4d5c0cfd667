import Constants from 'expo-constants';
import * as Yup from 'yup';

const buildSettingsSchema = Yup.object({
  serverUrl: Yup.string().required('PLENUM_SERVER_URL was not set when the app was built'),
  hasAndroidMapKey: Yup.boolean().required(),
});

/** The `extra` values of app.config.ts. */
export const buildSettings = buildSettingsSchema.validateSync(Constants.expoConfig?.extra);
