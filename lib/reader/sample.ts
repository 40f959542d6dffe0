/** A model-written story, so that a new library has something to try the gestures on. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { addBytesToLibrary } from './library';

const ADDED = 'reader.sampleAdded';
const TITLE = 'El paraguas amarillo';
const TEXT = `Capítulo 1. La lluvia

Lin llegó a Santiago un martes de octubre, con dos maletas y un diccionario. Llovía. Al día siguiente también llovió, y el jueves ya no le quedaban calcetines secos.

—Aquí nadie sale de casa sin paraguas —le dijo la panadera—. Toma este. Alguien lo olvidó hace años y nunca volvió a buscarlo.

Era un paraguas enorme y amarillo. A Lin le daba un poco de vergüenza llevarlo, pero le dio las gracias y salió a la calle.

Capítulo 2. La plaza

Al cruzar la plaza, se dio cuenta de que un anciano la miraba desde un banco.

—Perdone, señorita. ¿Tiene ese paraguas una letra en el mango?

Lin lo miró de cerca. Había una C pequeña, casi borrada.

—Carmen —dijo él, y sonrió—. Mi mujer lo perdía todo: las llaves, las gafas, los trenes. La echo de menos cada vez que encuentro algo en su sitio.

Lin quiso devolvérselo, pero él negó con la cabeza.

—Quédeselo. Me gusta verlo pasar.

Desde entonces, Lin cruza la plaza todas las mañanas, aunque el camino a la universidad sea más largo. Él le corrige los verbos y ella le enseña a contar en chino. Cuando hace sol, lleva el paraguas de todos modos.
`;

/** Once a device, so that deleting it is for good. */
export async function addSampleOnce(): Promise<void> {
  if ((await AsyncStorage.getItem(ADDED)) !== null) return;
  await addBytesToLibrary(TITLE, 'txt', new TextEncoder().encode(TEXT));
  await AsyncStorage.setItem(ADDED, 'true');
}
