import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParams } from '../types/navigation';

export const navigationRef = createNavigationContainerRef<StackParams>();
