import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

export default { acquire: activateKeepAwake, release: deactivateKeepAwake };
