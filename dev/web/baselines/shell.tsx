import { Text } from 'react-native-paper';
import { mountInShell } from './mountInShell';

mountInShell(() => <Text aria-label="Ready">Ready</Text>);
