/** The elements that screens are made of. The web has lighter ones, with the same props. */
export { Pressable, Text, View } from 'react-native';
