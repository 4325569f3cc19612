// VoiceOver and TalkBack order rows by position, so a plain view is enough. See `ListCell.web.jsx`.
export { View as ListCell } from 'react-native';
