import unittest

from src.server import greet


class GreetTest(unittest.TestCase):
    def test_uses_the_name(self):
        self.assertEqual(greet("Ada"), "Hello, Ada!")
