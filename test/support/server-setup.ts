import { startTestStack } from './start-test-stack';

export default () => startTestStack('none');
