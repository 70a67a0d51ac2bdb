import type { Random } from '../../domain/random';
import { pickItem } from './generateValues';

const splitWords = (text: string): string[] => text.trim().split(/\s+/);

const LATIN_NAMES = {
  separator: ' ',
  leading: splitWords(`
    Aaliyah Ada Adrián Aiko Alex Amara Amir Ana Anders Anika Arjun Astrid Ayşe Bea Ben Björn Camille
    Carlos Chidi Chloé Clara Dalia Daniel Dara Diego Ebba Elena Eli Emeka Émile Emma Esther Farah
    Felix Finn Freya Gabriel Grace Hana Hassan Hugo Ida Imani Inès Isaac Ivan Jamal Jin João Jon
    José Julia Kai Kenji Kofi Laila Lars Leo Lina Lucía Łukasz Malik Marta Mateo Maya Mei Mina Nadia
    Naomi Nico Nina Noor Olivia Omar Oscar Paulo Priya Rafael Ravi Renée Rosa Ruth Sam Sara Seán
    Simone Sofia Søren Tariq Tess Theo Tomás Uma Vera Victor Wes Yara Yusuf Zara Zoë`),
  trailing: splitWords(`
    Abbott Adeyemi Ahmed Almeida Álvarez Andersen Baker Banerjee Bauer Bennett Berg Bianchi Brandt
    Brooks Campbell Carter Castillo Chen Cohen Costa Cruz Dahl Demir Diallo Dubois Dvořák Ellis
    Eriksson Farouk Fernández Fischer Fitzgerald Foster García Gupta Haddad Hansen Hayes Horvat
    Hughes Ibrahim Ito Jansen Jensen Kaplan Kaur Keller Khan Kim Kowal Larsen Laurent Lee Levy Lin
    Lindqvist López Mbeki Mehta Mensah Meyer Miller Morel Moreno Müller Murphy Nair Nakamura Nguyễn
    Novak Núñez O'Brien Okafor Oliveira Ortega Park Patel Pereira Petrov Quinn Rahman Reed Reyes
    Rivera Romano Rossi Santos Sato Schmidt Shah Silva Singh Stone Tanaka Torres Vargas Walsh Wright-Osei
    Yılmaz Zhang`),
};

const NON_LATIN_NAMES = [
  {
    separator: '',
    leading: splitWords('王 李 张 刘 陈 杨 黄'),
    trailing: splitWords('伟 芳 秀英 敏 静 磊 晓明'),
  },
  {
    separator: '',
    leading: splitWords('김 이 박 최 정 강'),
    trailing: splitWords('민준 서연 지훈 하은 도윤 수빈'),
  },
  {
    separator: ' ',
    leading: splitWords('Анна Мария Ольга Елена Ирина Дарья'),
    trailing: splitWords('Иванова Петрова Соколова Орлова Волкова Козлова'),
  },
  {
    separator: ' ',
    leading: splitWords('ليلى عمر نور يوسف مريم خالد'),
    trailing: splitWords('حداد منصور الخطيب سليمان ناصر صالح'),
  },
  {
    separator: ' ',
    leading: splitWords('अनन्या राहुल प्रिया अर्जुन मीरा'),
    trailing: splitWords('शर्मा वर्मा गुप्ता जोशी मेहता'),
  },
];
const NON_LATIN_SHARE = 0.04;

const GROUP_NAMES = [
  ...splitWords('Northwind Studio Climbing Family University Neighbors Choir Investors Alumni'),
  ...['Book club', 'Harbor Labs', 'Running club', 'School parents', 'Design guild', 'Food bank'],
];
const CITIES = splitWords('Lisbon Berlin Nairobi Osaka Montréal Austin Kraków Mumbai Bogotá Oslo');

export function generatePersonName(random: Random): string {
  const names = random() < NON_LATIN_SHARE ? pickItem(random, NON_LATIN_NAMES) : LATIN_NAMES;
  return pickItem(random, names.leading) + names.separator + pickItem(random, names.trailing);
}

/** Returns a distinct name for each `index`. */
export function generateGroupName(index: number): string {
  const name = GROUP_NAMES[index % GROUP_NAMES.length];
  const repetition = Math.floor(index / GROUP_NAMES.length);
  return repetition === 0 ? name : `${name} ${CITIES[repetition - 1] ?? repetition}`;
}

export function generateCityName(random: Random): string {
  return pickItem(random, CITIES);
}
