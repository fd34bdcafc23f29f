import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ImpedancePoint } from '../services/model/types';

/** The editor and the screens that follow it show the project of the OpenProjectStore. */
export type RouteParams = {
  ProjectList: undefined;
  TemplatePicker: undefined;
  /** With `editsOpenProject`, the form starts from that project's values and replaces its model. */
  ParametricForm: { templateId: string; editsOpenProject?: boolean };
  /** `notice` is shown once, for example what Generate trimmed. */
  GeometryEditor: { notice?: string } | undefined;
  AnalysisResults: { initialTab?: 'summary' | 'pattern' | 'sweep' | 'currents' } | undefined;
  Tune: undefined;
  BuildSheet: undefined;
  Import: undefined;
  /** `load` fills in the matching tool. */
  Tools: { load?: ImpedancePoint } | undefined;
  Settings: undefined;
  Accuracy: undefined;
  About: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
