export { EditorScreen as default } from '@/features/saved-stops/presentation/screens/editor-screen';
