import { runChecks } from './bundles/runChecks';
import { checkUiWorklets } from './worklets/checkUiWorklets';

void runChecks({ 'UI worklets call only functions of the UI runtime': checkUiWorklets });
