import { useState } from 'react';
import { Pressable } from 'react-native';
import { Text } from 'react-native-paper';
import { urlsFrom } from '../../addresses';
import { mountInShell } from './mountInShell';

async function call(name: string) {
  const response = await fetch(
    `${urlsFrom(Number(window.location.port)).functions}/${name}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"data":null}',
    },
  );
  return (await response.json()).result;
}

/** An app that waits for its server: it writes, reads the result back, and only then shows it. */
function Refetching() {
  const [balance, setBalance] = useState('none');
  async function move() {
    await call('bareCall');
    setBalance(await call('bareRead'));
  }
  return (
    <Pressable role="button" aria-label={`Balance ${balance}`} onPress={move}>
      <Text>{balance}</Text>
    </Pressable>
  );
}

mountInShell(Refetching);
