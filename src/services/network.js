import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

function convertState({ isConnected, type }) {
  return { isOnline: isConnected !== false, isWifi: type === 'wifi' || type === 'ethernet' };
}

export const network = {
  getState: async () => convertState(await NetInfo.fetch()),
  onChange: (listener) => NetInfo.addEventListener((state) => listener(convertState(state))),
};
