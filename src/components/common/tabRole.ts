import { Platform } from 'react-native';

/** iOS has no accessibility trait for the tab role, so VoiceOver would announce plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
