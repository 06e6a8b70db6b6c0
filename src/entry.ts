import './core/configure-zod';
import 'expo-router/entry';
