/**
 * The elements that screens are made of. The web has lighter ones, with the same props.
 * This file shares its sibling's extension because Metro prefers any `.ts` to a `.web.tsx`.
 */
export { KeyboardAvoidingView, Pressable, ScrollView, Text, View } from 'react-native';
