CC = gcc
CFLAGS = -Wall -O2

build/greeter: src/main.c src/util.c src/util.h
	$(CC) $(CFLAGS) -o $@ src/main.c src/util.c

test:
	python3 -m unittest discover tests

clean:
	rm -f build/*

.PHONY: test clean
