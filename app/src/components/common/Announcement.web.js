import { StyleSheet, Text } from 'react-native';

export function Announcement({ text }) {
  return (
    <Text role="status" style={styles.unseen}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' } });
