import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PatientsStackParams = {
  PatientList: undefined;
  PatientDetail: { patientId: string };
};

export type SettingsStackParams = {
  Settings: { didDeleteAll: boolean } | undefined;
  About: undefined;
};

export type TabParams = {
  PatientsTab: NavigatorScreenParams<PatientsStackParams> | undefined;
  NewEvaluationTab: undefined;
  SettingsTab: NavigatorScreenParams<SettingsStackParams> | undefined;
};

/** What the patient form is opened for. `saveGas` also files that gas under the new patient. */
export type PatientFormParams =
  | { purpose: 'add' | 'selectForDraft' }
  | { purpose: 'edit'; patientId: string }
  | { purpose: 'saveGas'; evaluationId: string };

/** An `evaluationId` names either the draft or a saved evaluation. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Result: { evaluationId: string };
  AnionGap: { evaluationId: string };
  EditValues: { evaluationId: string };
  PatientForm: PatientFormParams;
  Export: { patientId: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- How React Navigation is typed.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
