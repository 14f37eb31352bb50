import { listCheckIns } from '../../api/checkIns';
import { defineCollection } from '../defineCollection';

export const checkIns = defineCollection({ name: 'checkIns', fetchRange: listCheckIns });
