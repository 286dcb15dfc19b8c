import { createDeferredScreen } from '../../../deferred/deferred';

export default createDeferredScreen('CalendarEditorScreen');
